import { lazy, useState, type ComponentType, type ReactNode } from 'react';
import type * as AppScreens from './appScreens';

type ScreenName = keyof typeof AppScreens;

let loaded: typeof AppScreens | undefined;
const made = new Map<ScreenName, ComponentType<object>>();

function onDemand(name: ScreenName): ComponentType<object> {
  const pick = (all: typeof AppScreens): ComponentType<object> =>
    all[name] as ComponentType<object>;
  const Lazy = lazy(async () => ({ default: pick((loaded = await import('./appScreens'))) }));
  return function OnDemand(props: object): ReactNode {
    // `lazy` suspends once even for code that is here, and React then holds the spinner for 300 ms.
    const [Shown] = useState(() => (loaded ? pick(loaded) : Lazy));
    return <Shown {...props} />;
  };
}

/** One of the app's screens, whose code loads when the first of them is shown. */
export function appScreen<Name extends ScreenName>(name: Name): (typeof AppScreens)[Name] {
  if (!made.has(name)) made.set(name, onDemand(name));
  return made.get(name) as (typeof AppScreens)[Name];
}

export const PartnerStatement = lazy(() => import('../screens/invite/PartnerStatementScreen'));
