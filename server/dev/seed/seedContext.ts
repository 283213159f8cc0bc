import { milliseconds } from 'date-fns';
import type { Item } from '../../src/modules/items/schemas.ts';
import type { Member } from '../apiClient.ts';
import type { DevApp } from '../buildDevApp.ts';
import type { DemoUsername } from './members.ts';

export interface SeedContext extends DevApp {
  members: Record<DemoUsername, Member>;
  /** The published listings, newest first. */
  items: Item[];
}

/** Moves the clock into the past, so that the next requests leave a history. */
export function setHoursAgo({ context }: DevApp, hours: number): void {
  context.clock.offsetMs = -milliseconds({ hours });
}
