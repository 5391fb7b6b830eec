export type MediaPickerAdapter = object;
