export const mediaErrors = {
  too_many_media: [400, 'Up to {max} items'],
  too_many_videos: [400, 'A post can have only one video.'],
  video_too_long: [400, 'A video can be up to {max} seconds long.'],
  video_too_sharp: [400, 'A video can be up to {max}. Choose a smaller copy.'],
  media_unavailable: [
    400,
    'A photo or video has expired or is in use. Remove it and add it again.',
  ],
  empty_file: [400, 'This file is empty.'],
  broken_photo: [400, 'This photo is damaged or incomplete.'],
  broken_video: [400, 'This video is damaged or incomplete.'],
  upload_interrupted: [400, 'The upload was interrupted. Try again.'],
  photo_too_large: [413, 'A photo can be up to {maxMb} MB.'],
  too_many_pixels: [413, 'A photo can be up to {max} megapixels.'],
  video_too_large: [413, 'A video can be up to {maxMb} MB.'],
  not_a_photo: [415, 'This file is not a photo in a supported format.'],
  not_a_video: [415, 'This file is not a video in a supported format.'],
  unconverted_heic: [415, 'Convert HEIC photos to JPEG before uploading.'],
  unsupported_codec: [
    415,
    'This video’s format ({codec}) could not be converted. Use H.264 with AAC sound.',
  ],
} as const
