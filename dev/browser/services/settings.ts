/** A page cannot open the browser's settings, so a dialog says where they are. */
export const openSettings = async () => {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = `
    <h2>Browser settings</h2>
    <p>Allow the camera in the site settings, beside the address bar.</p>
    <form method="dialog"><button>Close</button></form>`;
  dialog.onclose = () => dialog.remove();
  dialog.showModal();
};
