import type { PreviewApp } from '../fixtures';

import { defineScene } from './scene';

async function openEvent(app: PreviewApp, isMatch: (event) => boolean) {
  const { data } = await app.api.guest.get('/events?limit=100');
  await app.open(`/events/${data.items.find(isMatch).id}`);
  await app.waitForText('О событии');
}

defineScene('events-list', async (app) => {
  await app.open('/events');
  await app.waitForText(/^Сегодня, /);
});

defineScene('events-weekend', async (app) => {
  await app.open('/events');
  await app.press('Выходные', 'tab');
  await app.waitForText(/^до /);
});

defineScene('events-list-cancelled', async (app) => {
  const { data } = await app.api.guest.get('/events?limit=100');
  const index = data.items.findIndex(({ status }) => status === 'cancelled');
  await app.overrideResponse(/^\/events$/, { items: data.items.slice(index, index + 4) });
  await app.open('/events');
  await app.waitForText('Отменено');
});

defineScene('events-loading', async (app) => {
  await app.overrideResponse(/^\/events/);
  await app.open('/events');
  await app.waitForText('Выходные');
});

defineScene('events-empty', async (app) => {
  await app.overrideResponse(/^\/events/, { items: [] });
  await app.open('/events');
  await app.press('Кино');
  await app.waitForText('Таких событий нет');
});

defineScene('events-detail', (app) =>
  openEvent(app, (event) => event.coverUrl && event.category === 'theatre'),
);

defineScene('events-exhibition', (app) =>
  openEvent(app, (event) => event.category === 'exhibition'),
);

defineScene('events-cancelled', (app) => openEvent(app, (event) => event.status === 'cancelled'));
