import type { OwnMedia } from '@/services/generated';

export function buildMedia(fields: Partial<OwnMedia> = {}): OwnMedia {
  return {
    id: 'media-1',
    userId: 'user-2',
    authorName: 'Данияр',
    type: 'photo',
    caption: 'Байтерек ночью',
    durationSec: null,
    status: 'approved',
    createdAt: '2027-01-01T00:00:00Z',
    fileId: 'file.jpg',
    thumbId: 'thumb.jpg',
    fileUrl: 'https://example.com/file.jpg',
    thumbUrl: 'https://example.com/thumb.jpg',
    width: 1600,
    height: 1200,
    isConverting: false,
    rejectReason: null,
    ...fields,
  };
}
