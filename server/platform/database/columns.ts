import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely'

/** Migrations see no table types: those describe the latest release, not the one being built. */
export type Schema = Kysely<unknown>

/** SQLite binds no booleans. */
export type Flag = 0 | 1

export const flag = (isOn: boolean): Flag => (isOn ? 1 : 0)

export const required = (column: Column) => column.notNull()
export const primaryKey = (column: Column) => column.notNull().primaryKey()
export const counter = (column: Column) => column.notNull().defaultTo(0)

/** An increasing key: it orders rows by creation and keeps indexes small. */
export const sequence = (column: Column) => column.primaryKey().autoIncrement()

/** The row goes when the row that it belongs to is purged. */
export const belongsTo = (target: string) => (column: Column) =>
  column.notNull().references(target).onDelete('cascade')
