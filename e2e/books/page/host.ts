/** A bare host for the engine, standing where the app does. It runs in the browser. */
import type { BookManifest } from '@library/domain/book';
import type {} from '@library/viewer/webView';
import { supplyPart, type BookReader } from '@library/viewer/book/files';
import { startEngine } from '@library/viewer/engine/engine';
import { fontListOf } from '@library/viewer/faces';
import { face } from '@library/viewer/generated/serif';
import type { Command, EngineEvent, Look, PageReport, Spot } from '@library/viewer/protocol';

/** The app's defaults, but for the slide between pages. */
export const LOOK: Look = {
  fontFamily: fontListOf(face),
  fontSize: 18,
  lineHeight: 1.55,
  margin: 26,
  justify: false,
  colors: { dark: false, page: '#fffdfa', ink: '#1c1008', link: '#8b2020', selection: '#8b202044' },
  animate: false,
};

/** A book on a server, whose pictures and fonts become blobs as they do in the web app. */
export function overHttp(base: string): BookReader {
  const urls = new Map<string, Promise<string>>();
  const asBlob = async (file: string) => URL.createObjectURL(await (await fetch(base + file)).blob());
  return {
    text: async (file) => (await fetch(base + file)).text(),
    url: (file) => urls.get(file) ?? urls.set(file, asBlob(file)).get(file)!,
  };
}

function framedDocument(): Document {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;inset:0;width:100%;height:100%;border:0';
  const framed = document.body.appendChild(frame).contentDocument!;
  framed.write('<!doctype html><body>');
  framed.close();
  return framed;
}

export class Host {
  /** The engine's own document. */
  readonly document: Document;
  readonly events: EngineEvent[] = [];
  page!: PageReport;
  readonly send: (command: Command) => void;
  private waiting?: { resolve(page: PageReport): void; reject(error: Error): void };

  /** In the phones' page it talks over their bridge; `inFrame` runs it in a frame, as the web app does. */
  constructor(
    readonly manifest: BookManifest,
    private readonly reader: BookReader,
    inFrame: boolean,
  ) {
    if (location.protocol === 'file:') {
      Object.assign(window, { ReactNativeWebView: { postMessage: (json: string) => this.receive(JSON.parse(json)) } });
      this.document = document;
      this.send = (command) => window.receiveCommand(JSON.parse(JSON.stringify(command)));
    } else {
      this.document = inFrame ? framedDocument() : document;
      this.send = startEngine(this.document, (event) => this.receive(event)).receive;
    }
  }

  get view(): HTMLElement {
    return this.document.querySelector('div')!;
  }

  open(at: Spot, look: Partial<Look> = {}): Promise<PageReport> {
    this.send({ type: 'face', face });
    return this.move({ type: 'open', book: this.manifest, look: { ...LOOK, ...look }, at });
  }

  /** Sends a command and waits for the page that it leads to. */
  move(command: Command): Promise<PageReport> {
    return this.nextPage(() => this.send(command));
  }

  nextPage(cause: () => void): Promise<PageReport> {
    return new Promise((resolve, reject) => {
      this.waiting = { resolve, reject };
      cause();
    });
  }

  /** WebKit's window cannot be as small as a phone, so it is the engine's view that takes the size. */
  resize(width: number, height: number): void {
    Object.assign(this.view.style, { width: `${width}px`, height: `${height}px` });
    this.document.defaultView!.dispatchEvent(new Event('resize'));
  }

  private receive(event: EngineEvent): void {
    if (event.type === 'needPart') void supplyPart(this.reader, this.manifest, event.part).then(this.send);
    else if (event.type === 'page') this.waiting?.resolve((this.page = event));
    else if (event.type === 'failed') this.waiting?.reject(new Error('The engine failed.'));
    else this.events.push(event);
  }
}
