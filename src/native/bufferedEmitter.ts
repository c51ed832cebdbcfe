import { createEmitter, type Emitter } from '../services/emitter';

/** Keeps the last event that had no listener, for the next subscriber. */
export function createBufferedEmitter<Event extends object>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  let bufferedEvent: Event | null = null;
  return {
    emit(event) {
      bufferedEvent = event;
      emitter.emit(event);
    },
    subscribe(listener) {
      function deliverEvent(event: Event): void {
        bufferedEvent = null;
        listener(event);
      }
      if (bufferedEvent) {
        deliverEvent(bufferedEvent);
      }
      return emitter.subscribe(deliverEvent);
    },
  };
}
