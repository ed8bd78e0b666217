import type { offline as en } from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof en> = {
  title: 'Uso sem internet',
  states: {
    checking: 'Verificando os sons baixados…',
    unavailable: 'Aqui este navegador não consegue guardar o app para uso sem internet.',
    downloading: 'Baixando os sons: {{percent}}%',
    interrupted: 'O download parou. O app precisa de internet até ele terminar.',
    storageFull: 'Não há espaço para os sons. Libere uns 60 MB neste aparelho.',
    ready: 'Pronto para tocar sem internet, com todos os sons.',
    updateWaiting: 'Pronto para tocar sem internet. Uma versão nova já foi baixada.',
  },
  resume: 'Continuar o download',
  update: 'Reiniciar e atualizar',
  updateHints: {
    idle: 'Se preferir, o app se atualiza depois de ser fechado.',
    playing: 'Pare de tocar para atualizar.',
    unsaved: 'Se reiniciar agora, você perde as alterações que não foram salvas.',
    activating: 'Atualizando…',
    activated: 'Reiniciando…',
    refused: 'Feche as outras abas e janelas do app e tente de novo.',
  },
  persistent: 'O navegador aceitou guardar os sons e o que você criou.',
  notPersistent:
    'O navegador ainda pode apagar os sons e o que você criou. Para não perder nada, instale o app pelo menu do navegador e faça um backup.',
};
