import type { Strings } from '../en';

export const system: Strings['system'] = {
  camera: '게시글에 올릴 사진과 동영상, 프로필 사진을 찍을 때 카메라를 사용해요.',
  microphone: '학습 활동을 녹음하거나 동영상을 찍을 때 마이크를 사용해요.',
  pickPhotos: '게시글과 프로필에 쓸 사진과 동영상을 고를 수 있어요. 고른 항목만 읽어요.',
  savePhotos: '우리 반 사진과 동영상을 사진 보관함에 저장해요.',
  contacts: '초대할 보호자를 연락처에서 고를 수 있어요. 고른 번호만 전송돼요.',
};
