// partysocket builds a MessageEvent for every frame, and React Native has no global of that name.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;
