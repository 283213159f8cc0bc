import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './routes';

interface ScreenSettings {
  /** The pattern of the links and notifications that open the screen, such as `orders/:orderId`. */
  path?: string;
  /** The default is signed-in users. */
  audience?: 'signedOut' | 'everyone';
  /** Rises from the bottom and covers the whole screen. */
  isModal?: boolean;
}

export interface ScreenDefinition extends ScreenSettings {
  name: RouteName;
  component: ComponentType;
}

export function defineScreen<Name extends RouteName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  settings: ScreenSettings = {},
): ScreenDefinition {
  return { name, component: component as ComponentType, ...settings };
}
