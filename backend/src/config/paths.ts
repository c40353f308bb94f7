import { fileURLToPath } from 'node:url';

const inPackage = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const SYLLABUS_FILE = inPackage('backend/data/syllabus-2022.csv');
export const WEB_BUILD_DIR = inPackage('mobile/dist/web');
export const BANK_DIR = inPackage('bank/src');
