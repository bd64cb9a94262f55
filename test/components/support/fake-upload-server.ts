import type { Post } from '@riffcue/contracts';
import axios from 'axios';

import { ApiError } from '@/api';
import type { UploadRequest } from '@/services/upload-transport';

import { buildPost } from './builders';
import { mockEndpoint } from './fake-api';

interface StoredPost {
  post: Post;
  idempotencyKey: string;
  fileSizeBytes: number;
  offsetBytes: number;
}

/** Answers the post endpoints and tus requests from memory. */
export function createFakeUploadServer() {
  const records: StoredPost[] = [];
  const findRecord = (id: string) => records.find(({ post }) => post.id === id);
  function getRecord(id: string) {
    const record = findRecord(id);
    if (!record) throw new ApiError('not_found', `post ${id} does not exist`);
    return record;
  }

  function storePost({ body, idempotencyKey }) {
    let record = records.find((candidate) => candidate.idempotencyKey === idempotencyKey);
    if (!record) {
      const post = buildPost({ ...body, status: 'uploading' });
      record = { post, idempotencyKey, fileSizeBytes: body.fileSizeBytes, offsetBytes: 0 };
      records.push(record);
    }
    return { post: record.post, uploadUrl: record.post.id };
  }

  const server = {
    records,
    storePost,
    /** Applied to a post when its last byte arrives. */
    processingResult: { status: 'published' } as Partial<Post>,
    createPost: mockEndpoint('createPost', storePost),
    sendVideo: jest.fn(async ({ url }: UploadRequest) => {
      const record = getRecord(url);
      record.offsetBytes = record.fileSizeBytes;
      Object.assign(record.post, server.processingResult);
      return 204;
    }),
    /** Suspends the next transfer. The result completes it, or fails it with errorStatus. */
    deferTransfer() {
      const storeVideo = server.sendVideo.getMockImplementation()!;
      let finishTransfer!: (errorStatus?: number) => void;
      const outcome = new Promise<number | undefined>((resolve) => (finishTransfer = resolve));
      server.sendVideo.mockImplementationOnce(
        async (request) => (await outcome) ?? storeVideo(request),
      );
      return finishTransfer;
    },
  };

  mockEndpoint('getPost', ({ params }) => ({ post: { ...getRecord(params.id).post } }));
  mockEndpoint('retryPost', ({ params }) => ({
    post: Object.assign(getRecord(params.id).post, { status: 'published', failureCode: null }),
  }));
  mockEndpoint(
    'deletePost',
    ({ params }) => records.splice(records.indexOf(getRecord(params.id)), 1)[0],
  );
  jest.spyOn(axios, 'head').mockImplementation(async (url) => ({
    status: findRecord(url) ? 200 : 404,
    headers: { 'upload-offset': String(findRecord(url)?.offsetBytes) },
  }));
  return server;
}
