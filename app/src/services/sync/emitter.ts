type Listeners<Events> = { [Name in keyof Events]?: Set<(payload: Events[Name]) => void> };

export class Emitter<Events> {
  private readonly listeners: Listeners<Events> = {};

  /** Returns what removes the listener. */
  on<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void): () => void {
    const listeners = this.listeners[name] ?? new Set();
    this.listeners[name] = listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  protected emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
    for (const listener of [...(this.listeners[name] ?? [])]) listener(payload);
  }
}
