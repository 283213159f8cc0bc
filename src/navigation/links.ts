import {
  getStateFromPath,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { StackParamList } from './routes';
import { SCREENS } from './screens';

const LINK_CONFIG = {
  screens: Object.fromEntries(
    SCREENS.flatMap(({ name, path }) => (path ? [[name, path]] : [])),
  ),
};

const ORIGIN_PATTERN = /^(rehang:\/\/|https?:\/\/[^/]+)/;
const PATH_PATTERN = /^[\w/-]+$/;

/**
 * Takes an in-app path, a `rehang://` link or a web link. Anyone can write a link,
 * so its query string sets no parameter, and an id may hold no escape or punctuation.
 */
export function findLinkedRoute(
  link: string,
): { name: string; params?: object } | undefined {
  const path = link.replace(ORIGIN_PATTERN, '').replace(/[?#].*/, '');

  if (!PATH_PATTERN.test(path)) {
    return undefined;
  }

  return getStateFromPath(path, LINK_CONFIG)?.routes.find(
    route => route.name in LINK_CONFIG.screens,
  );
}

export function isLinkShowing(
  navigation: NavigationContainerRef<StackParamList>,
  link: string,
): boolean {
  const route = findLinkedRoute(link);
  const currentRoute = navigation.getCurrentRoute();

  return (
    route?.name === currentRoute?.name &&
    shallowEqual(route?.params, currentRoute?.params)
  );
}

/** Does nothing when the link names no screen, or the one that is showing. */
export function openLink(
  navigation: NavigationContainerRef<StackParamList>,
  link: string,
): void {
  const route = findLinkedRoute(link);

  if (route && !isLinkShowing(navigation, link)) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  }
}
