import type { Page } from 'playwright-core';
import type { Language } from '../../contract/languages';
import type { SignedIn } from '../api-client';
import type { Cast } from '../seed/cast';
import type { Stage } from '../stage';

export interface Setting {
  stage: Stage;
  cast: Cast;
  language: Language;
}

export interface Take extends Setting {
  page: Page;
  /** The app's own wording, in the language being photographed. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Taps the visible tab or button with this wording. */
  tap(key: string, values?: Record<string, unknown>): Promise<void>;
  /** Waits for the screen to settle, then saves its picture. */
  shoot(screen: string): Promise<void>;
}

/** A walk through some screens of the seeded app. It runs once for each language and theme. */
export interface Scene {
  name: string;
  /** The seeded member unless given; null starts at Welcome. */
  who?(setting: Setting): SignedIn | null | Promise<SignedIn>;
  /** Runs before the app starts. */
  prepare?(page: Page, setting: Setting): unknown;
  play(take: Take): Promise<void>;
}
