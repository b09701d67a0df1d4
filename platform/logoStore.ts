import { Directory, File, Paths } from 'expo-file-system';

import { idSchema } from '../core/model/fields';
import { type Logo, logoSchema } from '../core/model/logo';

const SAVED = '.json';
const DRAFT = '.draft';

const folder = (): Directory => new Directory(Paths.document, 'logos');

const fileOf = (id: string, ending: string): File => new File(folder(), idSchema.parse(id) + ending);

/** Rejects if the logo was not saved. It takes its name only once it is whole, so a kill leaves no torn logo. */
export async function saveLogo(id: string, logo: Logo): Promise<void> {
    const draft = fileOf(id, DRAFT);
    const text = JSON.stringify(logo);
    // Moving over a file deletes it first, so a logo that is already here is left alone.
    if (JSON.stringify(await loadLogo(id)) === text) return;
    folder().create({ idempotent: true, intermediates: true });
    draft.create({ overwrite: true });
    draft.write(text);
    draft.moveSync(fileOf(id, SAVED), { overwrite: true });
}

/** Undefined if the logo is missing or damaged. */
export async function loadLogo(id: string): Promise<Logo | undefined> {
    try {
        return logoSchema.parse(JSON.parse(await fileOf(id, SAVED).text()));
    } catch {
        return undefined;
    }
}

/** Every id that takes up room, a save that was cut short included, so that cleaning up leaves nothing. */
export async function listLogos(): Promise<string[]> {
    const ids = folder().exists
        ? folder()
              .list()
              .map(({ name }) => name.replace(/\.\w+$/, ''))
        : [];
    return [...new Set(ids)].filter((id) => idSchema.safeParse(id).success);
}

export async function deleteLogos(ids: readonly string[]): Promise<void> {
    for (const file of ids.flatMap((id) => [fileOf(id, SAVED), fileOf(id, DRAFT)])) {
        if (file.exists) file.delete();
    }
}
