import { renderApp } from '../../test/renderApp';

it("gives her theme to the phone's own dialogs", async () => {
  const { services } = await renderApp({
    prepare: ({ settings }) =>
      settings.set('preferences', JSON.stringify({ language: 'en', theme: 'dark' })),
  });

  expect(services.display.theme).toBe('dark');
});
