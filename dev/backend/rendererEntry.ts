export * from '@poppet/backend/src/rendererEntry';
