export { HomeField } from './HomeField';
export { HomeFieldsSheet } from './HomeFieldsSheet';
export { useHomeForm } from './useHomeForm';
