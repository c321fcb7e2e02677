const POLL_INTERVAL_MS = 1000;

async function showNewMessages() {
  const response = await fetch(location.href);
  const nextLayout = new DOMParser()
    .parseFromString(await response.text(), 'text/html')
    .querySelector('.layout');
  const layout = document.querySelector('.layout');
  const isTyping = Boolean(document.querySelector('.composer [name=text]')?.value);
  if (nextLayout.dataset.version !== layout.dataset.version && !isTyping) {
    layout.replaceWith(nextLayout);
  }
}

setInterval(showNewMessages, POLL_INTERVAL_MS);
