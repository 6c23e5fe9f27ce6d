@font-face {
  font-family: 'Literata';
  src: url('/admin/fonts/Literata-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Literata';
  src: url('/admin/fonts/Literata-Italic.ttf');
  font-style: italic;
  font-display: swap;
}

@font-face {
  font-family: 'Literata';
  src: url('/admin/fonts/Literata-SemiBold.ttf');
  font-weight: 600 700;
  font-display: swap;
}

@font-face {
  font-family: 'Source Sans 3';
  src: url('/admin/fonts/SourceSans3-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Source Sans 3';
  src: url('/admin/fonts/SourceSans3-Italic.ttf');
  font-style: italic;
  font-display: swap;
}

@font-face {
  font-family: 'Source Sans 3';
  src: url('/admin/fonts/SourceSans3-SemiBold.ttf');
  font-weight: 600 700;
  font-display: swap;
}

/* The app's palette, from styles/palette.js. */
:root {
  color-scheme: light dark;
  --bar: #bcd4cf;
  --page: #e2eeea;
  --card: #fafcfb;
  --text: #1f3035;
  --muted: #47585f;
  --teal: #0a5f59;
  --on-teal: #ffffff;
  --teal-fill: #cfe8df;
  --line: #93b5b3;
  --field-line: #62827f;
  --track: #c8dad3;
  --urgent: #a3262a;
  --on-urgent: #ffffff;
  --error: #a3262a;
  --error-fill: #fbe7e5;
  --god: #6d4a00;
  --god-fill: #f7e7bd;
  --self: #4b3f86;
  --self-fill: #e4dff6;
  --others: #8c3520;
  --others-fill: #fadfd5;
  --strand-god: #e0b24a;
  --strand-self: #9a8cd8;
  --strand-others: #e58f73;
  --shadow: 0 2px 8px rgb(10 95 89 / 14%);
  --radius: 10px;
  --serif: Literata, Georgia, serif;
  --sans: 'Source Sans 3', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --bar: #172526;
    --page: #0f1a1b;
    --card: #1c2b2c;
    --text: #e4eeec;
    --muted: #a3b7b4;
    --teal: #6fd0c4;
    --on-teal: #0f1a1b;
    --teal-fill: #0d4a46;
    --line: #3a5251;
    --track: #2c4141;
    --error: #ffa9a3;
    --error-fill: #3d1f20;
    --god: #f7e7bd;
    --god-fill: #4a3a14;
    --self: #e4dff6;
    --self-fill: #3b3466;
    --others: #fadfd5;
    --others-fill: #5c2e21;
    --shadow: 0 2px 8px rgb(0 0 0 / 30%);
  }
}
