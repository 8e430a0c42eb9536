export function apiAddress(path = ''): string {
  return window.location.origin + path;
}
