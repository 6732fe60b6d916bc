const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Grammar words. Stock lists also drop "sistema", "meio" and "nível", which biology needs. */
export const STOP_WORDS = setOf(`
  a à às ao aos as o os um uma uns umas de da das do dos dum duma em na nas no nos num numa por
  pela pelas pelo pelos para pra com sem sob sobre entre até após ante contra desde perante durante
  mediante conforme segundo através acerca dentre e ou nem mas porém contudo todavia entretanto
  entanto portanto logo pois porque porquê que quê se como quando enquanto embora caso apesar
  assim então também ainda já só apenas somente mesmo mesma mesmos mesmas não sim nunca sempre mais
  menos muito muita muitos muitas pouco pouca poucos poucas tão tanto tanta tantos tantas bem mal
  quase bastante cerca além aqui ali lá aí daí onde antes depois hoje agora dentro fora acima abaixo perto
  junto diante atrás devido graças inclusive exceto talvez eu ele ela eles elas nós você vocês me
  lhe lhes si seu sua seus suas meu minha nosso nossa nossos nossas dele dela deles delas nele nela
  neles nelas este esta estes estas isto esse essa esses essas isso aquele aquela aqueles aquelas
  aquilo deste desta destes destas disto desse dessa desses dessas disso daquele daquela daqueles
  daquelas neste nesta nestes nestas nesse nessa nesses nessas nisso naquele naquela àquele àquela
  qual quais quem cujo cuja cujos cujas quanto quanta quantos quantas todo toda todos todas tudo
  cada outro outra outros outras algum alguma alguns algumas algo nenhum nenhuma nada qualquer
  quaisquer tal tais ambos ambas vários várias demais próprio própria próprios próprias dois duas
  três quatro cinco seis sete oito nove dez cem mil milhão milhões bilhões é são era eram foi foram
  será serão seria seriam seja sejam fosse fossem for forem ser serem sendo sido está estão estava
  estavam esteja estejam estar estando estará tem têm tinha tinham teve tiveram terá terão teria
  tenha tenham ter terem tendo tido há havia haviam houve houvesse haja haver haverá pode podem podia pôde
  possa possam poderá poderão poderia poderiam podendo deve devem deverá deverão deveria devendo
  vai vão irá irão vem vêm traz trazem faz fazem fez fizeram fazer fazendo feito feita feitos feitas dá dão dar
  etc et al sp spp the of and to in is are was were be by for with that this from on an or it at
`);

/** The words in which exams give orders and point at their own text. */
export const EXAM_WORDS = setOf(`
  assinale marque indique identifique julgue analise avalie considere observe leia escolha selecione
  aponte suponha admita responda complete alternativa alternativas opção opções afirmação afirmações
  afirmativa afirmativas assertiva assertivas proposição proposições item itens questão questões enunciado
  correto correta corretos corretas incorreto incorreta errado errada certo certa verdadeiro
  verdadeira verdadeiras falso falsa falsas texto textos trecho excerto frase frases lacuna lacunas
  figura tabela quadro gráfico esquema imagem reportagem leitura informação informações conhecimento
  conhecimentos biologia seguir seguinte seguintes anterior acordo respeito partir vista contexto
  baseado baseando-se exposto exposta descrito descrita descritos descritas referido referida
  i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi
`);

/** Everyday nouns and adjectives: they may complete a term, but never make one. */
export const PLAIN_WORDS = setOf(`
  acesso ação adequado alteração alto ambiente amplo análise animais ano aparecimento aplicação
  artigo aspecto atenção atividade atual aumento ausência autor área baixo base benefício boa bom
  brasil brasileiro busca capacidade capaz característica caso causa cidade cientista científico
  comparação completo componente comum conceito condição conjunto consequência contato contrário
  dado decorrente decorrência desenvolvimento década dia diferença diferente diminuição direto
  distinto diverso efeito eficaz eficiente elemento elevado enorme equipe especial específico
  espécie essencial estado estratégia estrutura estudo etapa eventual exemplo existente existência
  experimento explicação época falta fase fato fator favorável fácil fenômeno fim final finalidade
  forma formação forte frequente função fundamental geral grande grau grave grupo hipótese homem
  hora humano ideia igual importante importância indivíduo inicial início inteiro interessante
  interesse interior inúmero laboratório local longo lugar maior maioria maneira manutenção material
  mecanismo medida meio melhor menor meses método mês minuto modo momento motivo mudança mundial
  mundo nacional natural necessário necessidade nível nome normal novo número objetivo obtenção
  ocorrência ordem organismo origem país países papel parte pequeno período pesquisa pesquisador
  pessoa planeta ponto popular possibilidade possível posterior prática presença presente
  primeiro principal princípio problema procedimento processo produção produto professor
  profissional programa projeto proposta propriedade proveniente quantidade razão rápido real
  realização recente redução região relação responsável resultado resultante segunda semana
  semelhante sentido sequência seres século série simples situação substância suficiente tempo
  terceiro termo teste técnica tipo total trabalho universidade uso utilização último único valor
  vantagem verdade vez vida vivo volta
`);

/** Verbs that any subject uses. Their regular forms are recognised by ending. */
export const PLAIN_VERBS = setOf(`
  abrir acabar acarretar acontecer acreditar acrescentar adicionar admitir adotar adquirir afetar
  afirmar agir ajudar alcançar alertar alterar analisar aparecer aplicar apontar apresentar
  assegurar associar atender atingir atribuir atuar aumentar auxiliar avaliar basear buscar
  caracterizar causar chamar chegar citar classificar colocar começar comparar completar compreender
  comprovar concluir conduzir conferir confirmar conhecer conseguir considerar consistir constatar
  constituir construir contar conter continuar contribuir corresponder costumar criar decidir
  decorrer definir deixar demonstrar denominar depender descobrir descrever desempenhar desenvolver
  destacar determinar diminuir dizer durar efetuar elevar empregar encontrar entender entrar
  envolver escrever esperar estabelecer estudar evidenciar evitar exercer exibir exigir existir
  explicar facilitar favorecer ficar formar fornecer funcionar ganhar garantir gerar identificar
  ilustrar impedir implicar incluir indicar inferir informar iniciar investigar justificar lançar
  levar liberar localizar manter melhorar mencionar mostrar mudar necessitar notar observar obter
  ocasionar ocorrer ocupar oferecer originar parecer participar passar pensar perceber perder
  permanecer permitir pertencer possibilitar possuir precisar preencher pretender procurar produzir
  promover proporcionar provocar publicar realizar receber recomendar reconhecer reduzir referir
  registrar relacionar relatar representar resultar retirar revelar saber sair seguir servir
  significar sofrer submeter sugerir surgir tentar testar tomar tornar trabalhar tratar trazer usar
  utilizar variar verificar visar viver voltar
`);
