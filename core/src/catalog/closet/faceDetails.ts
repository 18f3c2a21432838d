import type { ClosetEntry } from '../catalogItem';

export const FACE_DETAIL_ITEMS: ClosetEntry[] = [
  { id: 'face_detail_freckles', name: 'Freckles', price: 0 },
  { id: 'face_detail_dense_freckles', name: 'Many freckles', price: 0 },
  { id: 'face_detail_cheek_mole', name: 'Cheek mole', price: 0 },
  { id: 'face_detail_lip_mole', name: 'Beauty mark', price: 0 },
  { id: 'face_detail_dimples', name: 'Dimples', price: 0 },
  { id: 'face_detail_cleft_chin', name: 'Cleft chin', price: 0 },
  { id: 'face_detail_forehead_lines', name: 'Forehead lines', price: 0 },
  { id: 'face_detail_eye_lines', name: 'Laugh lines', price: 0 },
  { id: 'face_detail_smile_lines', name: 'Smile lines', price: 0 },
  { id: 'face_detail_eye_bags', name: 'Tired eyes', price: 0 },
  { id: 'face_detail_age_spots', name: 'Age spots', price: 0 },
  { id: 'face_detail_vitiligo', name: 'Vitiligo', price: 0 },
  { id: 'face_detail_birthmark', name: 'Birthmark', price: 0 },
  { id: 'face_detail_acne', name: 'Acne', price: 0 },
  { id: 'face_detail_scar', name: 'Scar', price: 0 },
  { id: 'face_detail_rosy_cheeks', name: 'Rosy cheeks', price: 0 },
  { id: 'face_detail_bindi', name: 'Bindi', price: 0 },
  { id: 'face_detail_nose_stud', name: 'Nose stud', price: 0 },
];
