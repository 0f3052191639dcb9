/** The script of the page that a phone's web view loads. */
import { startEngine } from './engine/engine';
import type { Command, EngineEvent } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
    receiveCommand(command: Command): void;
  }
}

const post = (event: EngineEvent): void => window.ReactNativeWebView.postMessage(JSON.stringify(event));

window.receiveCommand = startEngine(document, post).receive;
post({ type: 'ready' });
