import { writeFile } from 'node:fs/promises';
import { generateOpenApi, OPENAPI_FILE_URL } from './generate-openapi.ts';

await writeFile(OPENAPI_FILE_URL, await generateOpenApi());
console.log('Wrote docs/openapi.json');
