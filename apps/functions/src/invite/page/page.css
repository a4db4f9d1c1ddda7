@font-face {
  font-family: Sora;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/sora/files/sora-latin-400-normal.woff2') format('woff2');
}

@font-face {
  font-family: Sora;
  font-weight: 600 700;
  font-display: swap;
  src: url('@fontsource/sora/files/sora-latin-600-normal.woff2') format('woff2');
}

/* The script replaces the first three with the card's theme. */
:root {
  --base: #181036;
  --accent: #f0479c;
  --accent-40: #f0479c66;
  --text-muted: #d6d0e0;
  --surface: rgba(0, 0, 0, 0.6);
  --surface-raised: #1c162e;
  --highlight: rgba(255, 255, 255, 0.12);
  --border: rgba(255, 255, 255, 0.1);
  --border-strong: rgba(255, 255, 255, 0.2);

  min-height: 100%;
  /* Keeps a focused link clear of the sticky button. */
  scroll-padding-bottom: 80px;
  background: linear-gradient(transparent, var(--accent-40), transparent) var(--base);
  color: white;
  color-scheme: dark;
  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
.card > :empty {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 448px;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px 16px max(24px, env(safe-area-inset-bottom));
  font:
    0.875rem / 1.25rem Sora,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 600;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
}

footer {
  padding-top: 24px;
  border-top: 1px solid var(--border-strong);
}

h1 {
  font-size: 1.5rem;
  line-height: 2rem;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.5rem;
}

a {
  color: inherit;
  text-decoration: none;
  -webkit-tap-highlight-color: transparent;
}

a:active {
  opacity: 0.75;
}

a:focus-visible {
  outline: 2px solid white;
  outline-offset: 3px;
}

svg {
  flex: none;
  width: 18px;
  height: 18px;
}

header svg,
.notice svg {
  width: 32px;
  height: 32px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.muted {
  color: var(--text-muted);
}

.caption {
  font-size: 0.75rem;
  line-height: 1rem;
}

.avatar {
  position: relative;
  display: grid;
  place-items: center;
  width: 112px;
  height: 112px;
  margin: 0 auto -56px;
  border: 4px solid white;
  border-radius: 50%;
  background: var(--accent);
  color: var(--base);
  font-size: 40px;
  font-weight: 600;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 68px 24px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  overflow: hidden;
}

.message {
  margin-top: 8px;
  white-space: pre-line;
}

.methods {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 12px;
  padding: 12px 0 0;
  border-top: 1px solid var(--border);
  list-style: none;
}

.method {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  border-radius: 8px;
  text-align: start;
}

.method-text {
  display: grid;
  min-width: 0;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--highlight);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 28px;
  background: var(--surface);
  font-weight: 600;
}

.button.primary {
  min-height: 56px;
  background: white;
  box-shadow: 0 8px 24px rgba(0, 0, 0, 0.3);
  color: var(--base);
  font-size: 1rem;
}

/* Stays in reach while a long card scrolls. */
.save {
  position: sticky;
  bottom: max(12px, env(safe-area-inset-bottom));
  margin-top: 4px;
}

.save-hint:not(:empty) {
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface-raised);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 0 8px;
}

.notice .badge {
  width: 72px;
  height: 72px;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stores .button {
  flex: 1 0 8.5rem;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 100ms;
  }

  .button:active {
    transform: scale(0.96);
  }
}
