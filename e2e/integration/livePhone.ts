import { setTimeout as sleep } from 'node:timers/promises';

import type { SegmentMessage, ServerMessage } from '@lts/protocol';

import { listenPlan } from '@/domain/live/plan';
import type { Services } from '@/domain/ports/services';
import { LiveSession } from '@/features/live/services/LiveSession';
import { testServices } from '@/tests/support/testServices';

import { startFakeServer } from '../fake-server/startFakeServer';

const TIMING = { stallMs: 3000, backoffMs: [30, 60, 120] };
const HARDWARE_RATE_HZ = 44100;
const MAX_WAIT_MS = 60_000;

export async function until(what: string, isSo: () => unknown): Promise<void> {
  for (const startedAt = performance.now(); !(await isSo()); await sleep(10)) {
    if (performance.now() - startedAt > MAX_WAIT_MS)
      throw new Error(`Gave up waiting for: ${what}`);
  }
}

export type LivePhone = Awaited<ReturnType<typeof startLivePhone>>;

/** The app's stream code, SQL and sockets against a server of its own, with a switch for each fault. */
export async function startLivePhone() {
  const server = await startFakeServer();
  const device = await testServices({ serverAddress: server.url, now: Date.now });
  const switches = { isMicrophoneDead: false, isDiskFull: false, repeatsMessages: false };
  const foregroundListeners = new Set<() => void>();
  const finalsReceived = new Map<string, SegmentMessage>();
  const toasts: string[] = [];

  const startedAt = performance.now();
  let played = 0;
  const hum = setInterval(() => {
    const length = Math.floor(((performance.now() - startedAt) * HARDWARE_RATE_HZ) / 1000) - played;
    const tone = Float32Array.from(
      { length },
      (_, at) => Math.sin((2 * Math.PI * 200 * (played + at)) / HARDWARE_RATE_HZ) / 4,
    );
    played += length;
    if (!switches.isMicrophoneDead) device.microphone.hardware.play(tone, HARDWARE_RATE_HZ);
  }, 50);

  /** One run of the app. Once killed, it hears nothing more and writes nothing more. */
  function launch() {
    const life = { isKilled: false };
    const services: Services = {
      ...device,
      store: {
        ...device.store,
        write: (work) =>
          device.store.write(async (tables) => {
            const result = await work(tables);
            if (switches.isDiskFull || life.isKilled) throw new Error('Nothing can be written.');
            return result;
          }),
      },
      onLeftForeground(listener) {
        foregroundListeners.add(listener);
        return () => void foregroundListeners.delete(listener);
      },
      openStreamSocket: (address, events) =>
        device.openStreamSocket(address, {
          ...events,
          onMessage(message: ServerMessage) {
            if (life.isKilled) return;
            if (message.type === 'segment' && message.isFinal)
              finalsReceived.set(message.id, message);
            events.onMessage(message);
            if (switches.repeatsMessages && 'id' in message) events.onMessage(message);
          },
        }),
    };
    const session = new LiveSession(services, listenPlan(device.profile.get()), {
      title: 'Test',
      timing: TIMING,
      onTimeUsed() {},
      onReturned: (cards) => toasts.push(...cards.map(({ id }) => `${session.id} ${id}`)),
    });
    return { life, session };
  }

  let app = launch();
  const phone = {
    server,
    listener: server.engines.listener,
    device,
    switches,
    finalsReceived,
    toasts,
    get session() {
      return app.session;
    },
    get state() {
      return app.session.state.getState();
    },
    query: <Row>(source: string) => device.sql.database.prepare(source).all() as Row[],
    leaveForeground: () => foregroundListeners.forEach((listener) => listener()),
    /** Starts or resumes, and waits for a stream that has been billed for. */
    async listen() {
      const { billedSeconds } = phone.state;
      await until('a billed second', () => {
        app.session.resume();
        return phone.state.status === 'listening' && phone.state.billedSeconds > billedSeconds;
      });
    },
    kill() {
      app.life.isKilled = true;
      void app.session.stop();
      server.sockets.drop();
    },
    beginSession: () => void (app = launch()),
    async close() {
      phone.kill();
      clearInterval(hum);
      await server.close();
    },
  };
  return phone;
}
