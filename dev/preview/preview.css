html {
  background: #000;
  color-scheme: dark;
}
body > div * {
  scrollbar-width: none;
}
aside {
  display: none;
}

/* On a phone a covered screen keeps its layout. Here it would shrink to nothing, and its lists would lose their place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

@media (min-width: 820px) {
  html {
    background: #17171a;
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
  }

  /* The body is the phone. Its transform keeps sheets, which are fixed, inside it. */
  html body {
    position: relative;
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 400px;
    overflow: visible;
    transform: translateZ(0);
    border-radius: 24px;
    background: #000;
    box-shadow:
      0 0 0 7px #000,
      0 0 0 8px #48484c;
  }
  /* It is placed by the page's corner, which on a phone is the app's. */
  [data-testid='tap-shield'] {
    translate: calc((390px + 400px - 100vw) / 2) min((844px - 100vh) / 2, -20px);
  }
  #root,
  [aria-modal] {
    border-radius: 24px;
    overflow: hidden;
  }

  aside {
    display: grid;
    align-content: start;
    gap: 24px;
    position: absolute;
    top: 0;
    left: calc(100% + 40px);
    width: 360px;
    height: 100%;
    overflow-y: auto;
    color: #fff;
    font:
      14px/1.45 Inter_400Regular,
      system-ui,
      sans-serif;
  }
  aside section {
    display: grid;
    gap: 6px;
  }
  aside h2,
  aside b {
    margin: 0;
    font:
      15px/1.45 Inter_600SemiBold,
      system-ui,
      sans-serif;
  }
  aside p,
  aside small {
    display: block;
    margin: 0;
    color: #b0b0b6;
    font-size: 13px;
  }
  aside button,
  aside article {
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: #2a2a2c;
    color: inherit;
    font: inherit;
    overflow-wrap: anywhere;
  }
  aside button {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    cursor: pointer;
  }
  aside button small {
    font-size: 12px;
  }
  aside button:hover {
    background: #3a3a3c;
  }
  aside label {
    display: flex;
    gap: 8px;
    align-items: center;
  }
}
