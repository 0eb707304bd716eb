async function openInNewTab(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Opens the document in a new tab, from which the browser prints it or saves it as a PDF. */
export const printer = {
  printHtml: openInNewTab,
  sharePdf: ({ html }) => openInNewTab(html),
};
