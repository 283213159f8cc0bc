/* global document, window */

/** The browser preview frames the page, and a frame cannot open the app's URL scheme. */
function returnToApp() {
  if (window.parent === window) {
    window.location.href = 'rehang://return';
  } else {
    window.parent.postMessage('rehang:return', '*');
  }
}

function fillFields(values) {
  for (const [name, value] of Object.entries(values)) {
    document.getElementById(name).value = value;
  }
}

for (const preset of document.querySelectorAll('[data-values]')) {
  preset.addEventListener('click', () =>
    fillFields(JSON.parse(preset.dataset.values)),
  );
}

document.getElementById('return')?.addEventListener('click', returnToApp);

if ('finished' in document.body.dataset) {
  returnToApp();
}
