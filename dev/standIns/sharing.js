function downloadFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Sharing downloads the file. A PDF downloads as the HTML page that a phone would print. */
export const sharing = {
  shareFile: async (file) => downloadFile(file),

  async sharePdf({ html, name }) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    downloadFile({ uri, name: `${name}.html` });
  },
};
