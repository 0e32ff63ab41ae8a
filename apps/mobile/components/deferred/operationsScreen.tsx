import { createElement, type ComponentType, type ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { deferredCode } from '@/hooks/shared/deferredCode';
import type * as screens from './operations';

export const useOperationsScreens = deferredCode('operations', () => import('./operations'));

/** A route for one of the screens that guests never load. */
export function operationsScreen(name: keyof typeof screens): ComponentType {
  return function OperationsRoute(): ReactElement {
    const loading = useOperationsScreens();
    if (loading.data) return createElement(loading.data[name]);
    return (
      <Screen header={<BarHeader title="Operations" back="/profile" />}>
        <QueryView query={loading}>{() => null}</QueryView>
      </Screen>
    );
  };
}
