globalThis.SwaggerUIBundle({
  url: '/openapi.json',
  dom_id: '#reference',
  deepLinking: true,
  filter: true,
  tagsSorter: 'alpha',
  // The default sends the document's URL to an online validator.
  validatorUrl: null,
});
