import path from 'node:path'

export const projectDirectory = path.join(import.meta.dirname, '../..')

/** Generated files go here. `BUILD_DIRECTORY` overrides it. */
export const buildDirectory = path.resolve(projectDirectory, process.env.BUILD_DIRECTORY ?? 'build')

export const previewDirectory = path.join(buildDirectory, 'preview')
