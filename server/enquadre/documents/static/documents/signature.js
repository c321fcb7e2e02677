// The second request of a double tap would replace the result with the "already used" page.
const REPEAT_DELAY_MS = 5000;

let lastSubmitTime = -Infinity;

document.getElementById('signature').addEventListener('submit', (event) => {
  if (event.timeStamp - lastSubmitTime < REPEAT_DELAY_MS) {
    event.preventDefault();
  } else {
    lastSubmitTime = event.timeStamp;
  }
});
