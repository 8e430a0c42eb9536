import type { LiveEvents } from '@food-rescue/core/contract/live';
import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import type { LiveSocket } from '@/lib/api/socket';
import { keys } from './keys';

const useSocket = create<{ socket: LiveSocket | null }>(() => ({ socket: null }));

function keepFresh(socket: LiveSocket, client: QueryClient): void {
  const refresh = (...changed: QueryKey[]): void => {
    for (const queryKey of changed) {
      // A first fetch still on its way may predate the change, and invalidating alone would keep it.
      void client
        .cancelQueries({
          queryKey,
          predicate: (query) => query.state.data === undefined && query.isActive(),
        })
        .then(() => client.invalidateQueries({ queryKey }));
    }
  };
  socket.on('reservation', ({ reservationId, shopId }) =>
    refresh(keys.reservation(reservationId), keys.reservations, keys.shop(shopId)),
  );
  socket.on('listing', ({ listingId, shopId }) =>
    refresh(keys.listing(listingId), keys.shop(shopId), keys.listings),
  );
  socket.on('shop', ({ shopId }) => refresh(keys.shop(shopId), keys.me));
  socket.on('account', () => refresh(keys.me));
  socket.on('message', () => refresh(keys.messages));
  // Events are not replayed, so whatever happened before this connection is fetched.
  socket.on('connect', () => refresh([]));
  // The server hangs up on a session that ended; this fetch then meets the 401.
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && refresh(keys.me));
}

/** Holds the account's socket open for as long as the caller is mounted. */
export function useLiveConnection(token: string): void {
  const client = useQueryClient();
  useEffect(() => {
    let socket: LiveSocket | undefined;
    let wanted = true;
    void import('@/lib/api/socket').then(({ openSocket }) => {
      if (!wanted) return;
      socket = openSocket(token);
      keepFresh(socket, client);
      useSocket.setState({ socket });
    });
    const stopOnline = onlineManager.subscribe((online) =>
      online ? socket?.connect() : socket?.disconnect(),
    );
    const stopFocus = focusManager.subscribe((focused) => focused && socket?.connect());
    return () => {
      wanted = false;
      stopOnline();
      stopFocus();
      socket?.disconnect();
      useSocket.setState({ socket: null });
    };
  }, [client, token]);
}

export function useLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  listener: LiveEvents[Name],
): void {
  const socket = useSocket((state) => state.socket);
  const onEvent = useEffectEvent(listener as (...change: unknown[]) => void);
  useEffect(() => {
    const forward = (sent: string, ...change: unknown[]): void => {
      if (sent === name) onEvent(...change);
    };
    socket?.onAny(forward);
    return () => void socket?.offAny(forward);
  }, [socket, name]);
}

/** Follows one listing's stock; null follows none. */
export function useWatchedListing(listingId: string | null): void {
  const socket = useSocket((state) => state.socket);
  useEffect(() => {
    if (!socket || !listingId) return;
    const watch = (): void => void socket.emit('watchListing', listingId);
    if (socket.connected) watch();
    socket.on('connect', watch);
    return () => void socket.off('connect', watch).emit('watchListing', null);
  }, [socket, listingId]);
}
