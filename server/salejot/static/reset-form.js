const passwordInput = document.querySelector('#password');
const toggleButton = document.querySelector('.visibility-toggle');
const submitButton = document.querySelector('button[type=submit]');

// The form works without JavaScript, so the button is hidden until this runs.
toggleButton.hidden = false;
toggleButton.addEventListener('click', () => {
  const shouldShow = passwordInput.type === 'password';
  passwordInput.type = shouldShow ? 'text' : 'password';
  toggleButton.setAttribute('aria-pressed', String(shouldShow));
});

// A second submission would find the token used and report an expired link.
submitButton.form.addEventListener('submit', () => {
  submitButton.disabled = true;
});
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
