/* Comes after the publisher's styles and Readium's. `:not(#_)` lets a rule outrank theirs. */
:root {
  touch-action: none;
  border: 0 !important;
  overflow: hidden !important;
  writing-mode: var(--viewer-writing) !important;
  direction: var(--viewer-direction) !important;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  overflow-wrap: break-word;
  orphans: 2;
  widows: 2;
}

:root:not(#_) body {
  display: flow-root !important;
  position: static !important;
  inline-size: auto !important;
  min-inline-size: 0 !important;
  block-size: auto !important;
  min-block-size: 0 !important;
  max-inline-size: var(--RS__defaultLineLength) !important;
  max-block-size: none !important;
  margin-block: 0 !important;
  margin-inline: auto !important;
  padding-block: 0 !important;
  padding-inline: var(--RS__pageGutter) !important;
  columns: auto !important;
  /* Readium clips the body, which hides what is too wide and makes Chromium report later pages as out of view. */
  overflow: visible !important;
  background: none !important;
  font-size: 1rem !important;
  writing-mode: inherit !important;
  direction: inherit !important;
}

:root:not(#_) :is(body, p, li, dd, div, blockquote) {
  line-height: inherit !important;
}

/* Columns within a page's column lose text in WebKit, and are too narrow to read on a phone. */
:root:not(#_) :is(div, section, article, aside, nav, main, blockquote, p, ul, ol, dl) {
  columns: auto !important;
}

:root:not(#_) :is(pre, pre *) {
  white-space: pre-wrap !important;
  overflow: visible !important;
  overflow-wrap: anywhere !important;
  max-block-size: none !important;
  hyphens: none;
}

:is(h1, h2, h3, h4, h5, h6) {
  hyphens: manual;
}

tr {
  break-inside: avoid;
}

[data-viewer-squeezed] {
  inline-size: auto !important;
  margin-inline: 0 !important;
}

[data-viewer-squeezed] :is(td, th, col) {
  inline-size: auto !important;
  min-inline-size: 0 !important;
  white-space: normal !important;
}

[data-viewer-squeezed='words'] :is(td, th) {
  overflow-wrap: anywhere !important;
}

[data-viewer-squeezed='type'] {
  font-size: 0.8em !important;
}

[data-viewer-scrolls] {
  display: block;
  max-inline-size: 100%;
  max-block-size: 94vh;
  padding-block: 0.15em;
  overflow: auto;
  overscroll-behavior: contain;
  break-inside: avoid;
  text-indent: 0;
  box-shadow: inset -10px 0 8px -10px currentcolor;
}

[data-viewer-vertical] [data-viewer-scrolls] {
  max-block-size: 94vw;
}

[data-viewer-scrolls='inline'] {
  display: inline-block;
  vertical-align: middle;
}

[data-viewer-scrolls] > :is(table, math) {
  max-inline-size: none !important;
  float: none !important;
}

[data-viewer-scrolls] > math {
  inline-size: max-content;
}

[data-viewer-loosened]:not(#_) {
  box-sizing: border-box !important;
  min-inline-size: 0 !important;
  max-inline-size: 100% !important;
  block-size: auto !important;
  overflow: visible !important;
  overflow-wrap: anywhere !important;
  white-space: normal !important;
}

[data-viewer-loosened='block']:not(#_) {
  display: block !important;
}

/* In a layer, an important rule outranks the publisher's important ones, however specific they are. */
@layer viewer {
  body,
  body * {
    color: inherit !important;
    background-color: transparent !important;
  }

  a[href] {
    color: var(--USER__linkColor) !important;
  }

  [data-readium*='--USER__fontFamily'] :is(body, p, span, div) {
    font-family: inherit !important;
  }

  /* Line art drawn for white paper must not vanish on a dark page. */
  [data-viewer-dark] :is(img, svg:not(svg *)) {
    background-color: #fff !important;
    color: #000 !important;
    filter: brightness(0.82) !important;
  }

  :root:not([data-viewer-dark]) img {
    filter: none !important;
  }
}
