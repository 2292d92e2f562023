import { MAX_FILE_BYTES, readText } from '../../../src/csv/file';

const fileOf = (bytes) => ({ size: bytes.length, bytes: async () => bytes });

test('decodes UTF-8 and drops a byte-order mark', async () => {
  expect(await readText(fileOf(Buffer.from('\uFEFFZoë,4')))).toBe('Zoë,4');
});

test('refuses another encoding instead of garbling a name', async () => {
  await expect(readText(fileOf(Buffer.from('Zoë,4', 'latin1')))).rejects.toMatchObject({
    failure: { code: 'undecodable' },
  });
});

test('refuses a file over the limit without reading it', async () => {
  const bytes = jest.fn();
  await expect(readText({ size: MAX_FILE_BYTES + 1, bytes })).rejects.toMatchObject({
    failure: { code: 'tooLarge', maxMegabytes: 20 },
  });
  expect(bytes).not.toHaveBeenCalled();
});
