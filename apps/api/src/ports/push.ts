export interface Push {
  send(userId: string, payload: object): Promise<void>;
}
