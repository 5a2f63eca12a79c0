// The app in a browser, on a stand-in phone.
import { DEFAULT_TIMEOUTS } from '@paddlehatch/app/src/config/timeouts';
import { startApp } from '@paddlehatch/app/src/startApp';

import { followPanel } from './followPanel';
import { followLink } from './previewLinks';
import { StandInPhone } from './StandInPhone';

const BANNER_SHOWN_FOR = 5000;
let clockAhead = 0;

function showBanner(notification) {
  const banner = document.getElementById('notification');
  banner.querySelector('b').textContent = notification.title;
  banner.querySelector('span').textContent = notification.body;
  banner.onclick = () => followLink(notification.link);
  banner.hidden = false;
  clearTimeout(banner.timer);
  banner.timer = setTimeout(() => (banner.hidden = true), BANNER_SHOWN_FOR);
}

function drawPhoto() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'wheat';
  pen.fillRect(0, 0, 640, 480);
  pen.fillStyle = 'darkorange';
  pen.fill(new Path2D('M-40 130C300 90 520 150 600 240C520 330 300 390-40 350Z'));
  pen.lineWidth = 5;
  pen.stroke(new Path2D('M380 150l-20 50 30 25-25 45'));
  const uri = canvas.toDataURL('image/jpeg');
  return { uri, base64: uri.split(',')[1] };
}

const phone = new StandInPhone({
  now: () => Date.now() + clockAhead,
  newId: () => crypto.randomUUID(),
  languages: navigator.languages,
  // Reloading the page is restarting the app.
  disk: sessionStorage,
  photo: drawPhoto(),
  heading: 290,
  onNotification: showBanner,
  onQuestion: ({ title, body, onConfirm }) => window.confirm(`${title}\n${body}`) && onConfirm(),
  onOpenPage: (url) => window.open(url.replace(new URL(url).hostname, window.location.hostname)),
});

const query = new URLSearchParams(window.location.search);
const originAt = (port) => `http://${window.location.hostname}:${port}`;

followPanel(originAt(query.get('panel') ?? 4100), ({ position, doorLink, isOnline, ahead }) => {
  clockAhead = ahead;
  phone.doorLink = doorLink;
  phone.setOnline(isOnline);
  phone
    .moveTo(position)
    .then(() => phone.runTimers())
    .then(() => phone.fireDueNotifications());
});

const timeouts = { ...DEFAULT_TIMEOUTS };
startApp({ device: phone.device, serverUrl: originAt(query.get('api') ?? 4000), timeouts });

// For the screenshots and for the browser's console.
Object.assign(window, { phone, timeouts, followLink });
