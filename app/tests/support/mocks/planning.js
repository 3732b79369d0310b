// Jest cannot run `import()`, so the real place table is required instead.
jest.mock('#rules/places/loadGazetteer', () => {
  const { Gazetteer } = jest.requireActual('#rules/places/Gazetteer');
  const gazetteer = new Gazetteer(jest.requireActual('#rules/places/placeTable'));
  return { loadGazetteer: async () => gazetteer };
});
