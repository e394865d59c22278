export interface AccountTables {
  identities: {
    provider: 'email' | 'kakao' | 'google' | 'apple'
    subject: string
    userId: string
    passwordHash: string | null
  }
}
