const REFRESH_INTERVAL_MS = 2000;
const STATUS_DURATION_MS = 6000;

const activity = document.getElementById("activity");
const status = document.getElementById("status");
let activityHtml;
let statusTimer;

function showStatus(message) {
  status.textContent = message;
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => (status.textContent = ""), STATUS_DURATION_MS);
}

function showFailure() {
  showStatus("That didn't work. Check the terminal that runs `npm run dev`.");
}

async function refreshActivity() {
  const response = await fetch("/activity");
  if (!response.ok) throw new Error(`GET /activity failed with HTTP ${response.status}`);
  const html = await response.text();
  // Replacing unchanged markup would clear the text selection and the focus.
  if (html !== activityHtml) activity.innerHTML = html;
  activityHtml = html;
}

async function runAction(button) {
  button.disabled = true;
  try {
    const response = await fetch(`/actions/${button.dataset.action}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ value: button.value }),
    });
    showStatus((await response.json()).message);
    await refreshActivity();
  } finally {
    button.disabled = false;
  }
}

document.addEventListener("click", ({ target }) => {
  if (target.matches("[data-action]")) runAction(target).catch(showFailure);
});
setInterval(() => refreshActivity().catch(showFailure), REFRESH_INTERVAL_MS);
