import type { Command, EngineEvent } from '@library/viewer/protocol';
import type { Ref } from 'react';

export interface PageHostHandle {
  send(command: Command): void;
}

export interface PageHostProps {
  /** The unpacked book's folder, where there is one. */
  folderUrl: string | null;
  /** `ready` comes first, and again whenever the engine has had to start afresh. */
  onEvent: (event: EngineEvent) => void;
  ref: Ref<PageHostHandle>;
}
