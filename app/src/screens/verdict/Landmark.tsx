import { createContext, use, useCallback, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { PartName } from './paper/paperWords';

export type LandmarkName =
  PartName | 'contents' | 'paperEnd' | 'makeUp' | 'rule' | 'checkIn' | `step ${number}`;

/** The views of the screen's one scroll that can be jumped to. A sheet has none. */
export const Landmarks = createContext<Map<LandmarkName, View> | null>(null);

export function Landmark({ name, ...props }: ViewProps & { name: LandmarkName }): ReactNode {
  const views = use(Landmarks);
  const register = useCallback(
    (view: View | null) => {
      if (view) views?.set(name, view);
      else views?.delete(name);
    },
    [views, name],
  );
  return <View ref={register} collapsable={false} {...props} />;
}
