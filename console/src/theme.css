@import 'tailwindcss';

@theme {
  --color-accent: #8b2020;
  --color-accent-deep: #701818;
  --color-tint: #f9eeec;
  --color-parchment: #faf7f2;
  --color-canvas: #f4f3f1;
  --color-sidebar: #1a1614;
  --color-ink: #1c1917;
  --color-ink-soft: #5c554f;
  --color-line: #e7e4e0;
  --color-line-strong: #c9c3bc;
  --color-good: #2d6a4f;
  --color-good-fill: #d8f3dc;
  --color-caution: #8a5a12;
  --color-caution-fill: #fef3c7;
  --color-bad: #b91c1c;
  --color-bad-fill: #fee2e2;
  --color-waiting: #ea7a1a;
}

@layer base {
  body {
    @apply bg-canvas text-sm text-ink antialiased accent-accent;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }
  [tabindex='-1']:focus-visible {
    @apply outline-none;
  }
  button:enabled {
    @apply cursor-pointer;
  }
}

@layer components {
  .control {
    @apply min-h-10 w-full rounded-lg border border-line-strong bg-white px-3 py-2 placeholder:text-ink-soft focus-visible:outline-offset-0 disabled:bg-canvas disabled:text-ink-soft aria-invalid:border-bad;
  }
  .surface {
    @apply rounded-xl border border-line bg-white shadow-xs;
  }
  .link {
    @apply font-medium text-accent underline decoration-accent/30 underline-offset-2 hover:decoration-accent;
  }
}
