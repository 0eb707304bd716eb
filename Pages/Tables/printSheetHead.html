<meta charset="utf-8" />
<style>
  @font-face {
    font-family: 'Inter Latin';
    font-weight: 700;
    src: url('package:@fontsource/inter/files/inter-latin-700-normal.woff2');
  }
  @font-face {
    font-family: 'Inter Latin Extended';
    font-weight: 700;
    src: url('package:@fontsource/inter/files/inter-latin-ext-700-normal.woff2');
  }
  @font-face {
    font-family: 'Inter Cyrillic';
    font-weight: 700;
    src: url('package:@fontsource/inter/files/inter-cyrillic-700-normal.woff2');
  }
  @font-face {
    font-family: 'Inter Cyrillic Extended';
    font-weight: 700;
    src: url('package:@fontsource/inter/files/inter-cyrillic-ext-700-normal.woff2');
  }
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font-family:
      'Inter Latin', 'Inter Latin Extended', 'Inter Cyrillic', 'Inter Cyrillic Extended', sans-serif;
    font-weight: 700;
    line-height: 1.2;
    text-align: center;
    overflow-wrap: anywhere;
    color: var(--text-primary);
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  /* The grid still fits on A4 if a print engine enlarges it by 7%. */
  .page {
    display: grid;
    grid-template-columns: 90mm 90mm;
    grid-auto-rows: 126mm;
    gap: 6mm;
    justify-content: center;
    padding-top: 16mm;
    break-inside: avoid;
  }
  .page + .page {
    break-before: page;
  }
  article {
    display: flex;
    flex-direction: column;
    align-items: center;
    padding-bottom: 5mm;
    border: 0.3mm solid var(--outline);
    border-radius: 6mm;
    overflow: hidden;
  }
  header {
    position: relative;
    display: grid;
    place-items: center;
    width: 100%;
    flex: none;
    min-height: 22mm;
    padding: 2mm 5mm;
    color: var(--on-primary);
    background: var(--primary);
  }
  header svg {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
  }
  h1 {
    font-size: 17pt;
  }
  h1.long {
    font-size: 10.5pt;
  }
  /* Includes the quiet zone of four modules that scanners need. */
  .code svg {
    display: block;
    width: 66mm;
    height: 66mm;
  }
  h2 {
    display: grid;
    flex: 1;
    align-items: start;
    padding: 0 4mm;
    font-size: 32pt;
    line-height: 1;
  }
  h2.long {
    font-size: 15pt;
  }
  p {
    font-size: 8.5pt;
    line-height: 1.45;
    color: var(--text-secondary);
  }
  footer {
    margin-top: 3mm;
    padding-left: 8.5mm;
    font-size: 13pt;
    line-height: 7mm;
    color: var(--primary);
    background: url('package:./assets/logo.svg') left center / 7mm no-repeat;
  }
  .definitions {
    position: absolute;
    width: 0;
    height: 0;
  }
</style>
