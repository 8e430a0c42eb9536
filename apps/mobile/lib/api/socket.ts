import type { LiveEvents, LiveRequests } from '@food-rescue/core/contract/live';
import { io, type Socket } from 'socket.io-client';
import { apiAddress } from './address';

export type LiveSocket = Socket<LiveEvents, LiveRequests>;

export function openSocket(token: string): LiveSocket {
  return io(apiAddress(), { transports: ['websocket'], auth: { token }, forceNew: true });
}
