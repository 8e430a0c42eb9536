// A phone's bundle is one file, so only the web twin has work to do.
export {};
