import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: {
    tagline: 'Questões e simulados para o cargo de biólogo',
    name: 'Nome',
    email: 'E-mail',
    password: 'Senha',
    passwordHint: 'Pelo menos {{min}} caracteres.',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
    signIn: 'Entrar',
    signUp: 'Criar conta',
    toSignUp: 'Primeira vez? Crie uma conta',
    toSignIn: 'Já tenho uma conta',
    forgot: 'Esqueceu a senha?',
    forgotBody: 'Escreva para a nossa equipe. Enviaremos uma nova senha ao e-mail da sua conta.',
  },
  account: {
    language: 'Idioma',
    signOut: 'Sair',
    unsentTitle: 'Sair agora?',
    unsent_one:
      '{{count}} resposta ou alteração ainda não foi enviada. Se sair agora, ela se perde.',
    unsent_other:
      '{{count}} respostas ou alterações ainda não foram enviadas. Se sair agora, elas se perdem.',
    delete: 'Excluir conta',
    deleteTitle: 'Excluir sua conta?',
    deleteBody:
      'Seus filtros, favoritas, erros, tentativas, pedidos e mensagens serão apagados para sempre.',
  },
};
