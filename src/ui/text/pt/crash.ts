import type { crash as en } from '../en/crash';
import type { Translation } from '../translation';

export const crash: Translation<typeof en> = {
  title: 'Esta tela teve um problema',
  detail:
    'Seus ritmos e músicas salvos estão seguros. Se continuar acontecendo, Recomeçar fecha o ritmo ou a música que você abriu.',
  retry: 'Tentar de novo',
  reset: 'Recomeçar',
  sheetTitle: 'Não foi possível abrir',
  sheetDetail: 'Verifique a conexão e tente de novo. Se continuar acontecendo, feche e abra o app.',
};
