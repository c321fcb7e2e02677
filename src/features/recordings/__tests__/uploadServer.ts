import { buildRecording } from '@test/factories/recordings';
import type { FakeServer } from '@test/FakeServer';

/** Makes `server` accept one resumable upload. `beforePart` can throw or return a response. */
export function acceptUpload(server: FakeServer) {
  const upload = { parts: [] as Buffer[], recording: undefined, beforePart: jest.fn() };

  function storePart({ body }) {
    upload.parts.push(Buffer.from(body));
    const byteCount = Buffer.concat(upload.parts).length;
    const state = byteCount === upload.recording.byte_count ? 'transcribing' : 'uploading';
    return Object.assign(upload.recording, { received_byte_count: byteCount, state });
  }

  server.handlers['POST /recordings'] = ({ body }) => {
    upload.recording ??= buildRecording({
      ...body,
      state: 'uploading',
      received_byte_count: 0,
      transcript: '',
      summary: null,
    });
    server.handlers[`GET /recordings/${body.id}`] = () => upload.recording;
    server.handlers[`PUT /recordings/${body.id}/audio`] = (request) =>
      upload.beforePart() ?? storePart(request);
    return upload.recording;
  };
  return upload;
}
