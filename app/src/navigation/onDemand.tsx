import { lazy, useState, type ComponentType, type ReactNode } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

export function onDemand<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const load: typeof importScreen = async () => (loaded = await importScreen());
  const Lazy = lazy(load);
  loaders.push(load);
  return function OnDemand(props: Props): ReactNode {
    // `lazy` suspends once even for code that is here, and React then holds the spinner for 300 ms.
    const [Shown] = useState(() => loaded?.default ?? Lazy);
    return <Shown {...props} />;
  };
}

/** Loads every screen ahead of need, so that each opens at once, and when the connection is gone. */
export function preloadScreens(): void {
  void Promise.allSettled(loaders.map((load) => load()));
}
