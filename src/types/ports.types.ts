import type { ComponentType } from 'react';
import type { Language } from '../../contract/languages';
import type { Destination } from './navigation.types';

export interface PushMessage {
  title: string;
  body: string;
  /** The screen that tapping it opens. */
  destination: Destination;
}

export interface PushGateway {
  /** Called once the member is signed in and has allowed notifications. */
  register(memberId: string): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface OfferwallVisitor {
  /** The id that this partner knows the member by. */
  alias: string;
  country: string;
  language: Language;
  deviceId: string;
}

export interface OfferwallPort {
  /** The partner's id in the operator's configuration. */
  partnerId: string;
  open(visitor: OfferwallVisitor): Promise<void>;
}

export type AdSlot = ComponentType;

/** The vendors' parts of a build. The app leaves out whatever is not given. */
export interface Ports {
  push?: PushGateway;
  offerwall?: OfferwallPort;
  Ad?: AdSlot;
}
