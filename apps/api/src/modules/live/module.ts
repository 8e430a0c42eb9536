import type { LiveEvents, LiveRequests } from '@food-rescue/core/contract/live';
import { id } from '@food-rescue/core/contract/fields';
import { Server, type Socket } from 'socket.io';
import type { Signal } from '../../db/signals';
import type { Context } from '../../platform/context';
import type { Module } from '../../platform/module';
import { Refusal } from '../../platform/refusal';
import { authenticate, resumeSession, type Session } from '../sessions/service';
import { membershipsOf } from '../shops/members';

type LiveServer = Server<LiveRequests, LiveEvents, object, Session>;
type LiveSocket = Socket<LiveRequests, LiveEvents, object, Session>;

function enterOnly(socket: LiveSocket, kind: 'shop' | 'listing', ids: string[]): void {
  if (!socket.connected) return;
  for (const room of socket.rooms) if (room.startsWith(`${kind}:`)) void socket.leave(room);
  void socket.join(ids.map((each) => `${kind}:${each}`));
}

/** Closes the connection in a way that makes the app connect again and catch up. */
function drop(socket: LiveSocket): void {
  socket.conn.close();
}

const latestCheck = new WeakMap<LiveSocket, object>();

/** Puts a socket in the rooms of its user's shops, and in no others. */
async function checkAccess(ctx: Context, socket: LiveSocket): Promise<void> {
  const check = {};
  latestCheck.set(socket, check);
  try {
    const { userId } = await resumeSession(ctx, socket.data.tokenHash);
    const shopIds = (await membershipsOf(ctx.db, userId)).map(({ shopId }) => shopId);
    if (latestCheck.get(socket) === check) enterOnly(socket, 'shop', shopIds);
  } catch {
    drop(socket);
  }
}

function socketsIn(io: LiveServer, room: string): LiveSocket[] {
  const socketIds = [...(io.sockets.adapter.rooms.get(room) ?? [])];
  return socketIds.flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function relay(ctx: Context, io: LiveServer, signal: Signal): void | Promise<void> {
  const send = <Name extends keyof LiveEvents>(
    rooms: string[],
    name: Name,
    ...change: Parameters<LiveEvents[Name]>
  ): void => {
    const occupied = rooms.filter((room) => io.sockets.adapter.rooms.has(room));
    if (occupied.length > 0) (io as Server).to(occupied).emit(name as string, ...change);
  };
  switch (signal.topic) {
    case 'reservation': {
      const { reservationId, shopId, userId, status } = signal;
      // A shop has nothing to do about a hold.
      const rooms = status === 'held' ? [`user:${userId}`] : [`user:${userId}`, `shop:${shopId}`];
      return send(rooms, 'reservation', { reservationId, shopId, status });
    }
    case 'listing': {
      const { listingId, shopId } = signal;
      return send([`listing:${listingId}`, `shop:${shopId}`], 'listing', { listingId, shopId });
    }
    case 'shop':
      return send([`shop:${signal.shopId}`], 'shop', { shopId: signal.shopId });
    case 'message':
      return send([`user:${signal.userId}`], 'message');
    case 'account': {
      const room = `user:${signal.userId}`;
      const checks = socketsIn(io, room).map((socket) => checkAccess(ctx, socket));
      return Promise.all(checks).then(() => send([room], 'account'));
    }
    case 'sessionEnded':
      return socketsIn(io, `session:${signal.tokenHash}`).forEach(drop);
    case 'gap':
      return io.sockets.sockets.forEach(drop);
  }
}

export const liveModule: Module = {
  routes(_route, ctx, app) {
    const io: LiveServer = new Server(app.server, {
      // WebSocket alone needs no sticky sessions between processes.
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 1024,
    });
    const shopsAtSignIn = new WeakMap<LiveSocket, string[]>();
    io.use((socket, next) => {
      const admit = async (): Promise<void> => {
        socket.data = await authenticate(ctx, socket.handshake.auth.token);
        const memberships = await membershipsOf(ctx.db, socket.data.userId);
        shopsAtSignIn.set(
          socket,
          memberships.map(({ shopId }) => shopId),
        );
      };
      admit().then(
        () => next(),
        (error: unknown) => (error instanceof Refusal ? next(new Error(error.code)) : drop(socket)),
      );
    });
    io.on('connection', (socket) => {
      void socket.join([`user:${socket.data.userId}`, `session:${socket.data.tokenHash}`]);
      enterOnly(socket, 'shop', shopsAtSignIn.get(socket) ?? []);
      // Access may have changed between the check above and joining the rooms that hear of it.
      void checkAccess(ctx, socket);
      socket.on('watchListing', (listingId) => {
        const watched = id.safeParse(listingId);
        enterOnly(socket, 'listing', watched.success ? [watched.data] : []);
      });
    });
    ctx.onSignal((signal) => relay(ctx, io, signal));
    app.addHook('preClose', async () => void io.engine.close());
  },
};
