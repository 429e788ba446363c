// In ES5, for the browsers that cannot run the app or the voucher desk. Object.hasOwn came with Safari 15.4 and
// Chrome 93, the oldest in package.json's browserslist.
if (!Object.hasOwn) {
  document.body.innerHTML =
    '<div role="alert" style="padding: 20px; font: 18px/1.4 sans-serif">' +
    '<p lang="sr-Latn">Ovaj pregledač je prestar: ažurirajte ga ili ažurirajte telefon.</p>' +
    '<p lang="en">This browser is too old: please update it, or update your phone.</p>' +
    '</div>';
}

// The splash's link drops what follows the # in the address. A reload keeps it, and so an invitation's code.
document.addEventListener('click', function (event) {
  if (!event.target.closest('#retry')) return;
  event.preventDefault();
  location.reload();
});
